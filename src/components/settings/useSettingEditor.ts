import { useState } from 'react';
import { useServices } from '../../services/context';
import type { SettingValues } from '../../services/settings/createSettings';
import { useSetting } from '../../services/settings/useSetting';

/** The state of a dialog that edits one setting. A failed write leaves the dialog open. */
export function useSettingEditor<Name extends keyof SettingValues>(name: Name) {
  const { settings, toasts } = useServices();
  const value = useSetting(name);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = () => setIsDialogOpen(true);
  const closeDialog = () => setIsDialogOpen(false);

  function saveValue(newValue: SettingValues[Name]) {
    settings
      .updateSettings({ [name]: newValue })
      .then(closeDialog, () => toasts.showToast('writeFailed'));
  }

  return { value, isDialogOpen, openDialog, closeDialog, saveValue };
}
