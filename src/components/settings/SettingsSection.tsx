import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
