import { useLocalSearchParams } from 'expo-router';
import { DeletedIdentificationScreen } from '../../../components/identifications/DeletedIdentificationScreen';
import { ProgressState } from '../../../components/results/ProgressState';
import { ResultsHeader } from '../../../components/results/ResultsHeader';
import { StoredResults } from '../../../components/results/StoredResults';
import { Screen } from '../../../components/ui/Screen';
import { useIdentification } from '../../../services/identifications/hooks';
import { hasResults } from '../../../services/identifications/identification';

export default function ResultsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const identification = useIdentification(id);
  if (!identification) return <DeletedIdentificationScreen />;

  return (
    <Screen>
      <ResultsHeader identification={identification} />
      {hasResults(identification) ? (
        <StoredResults identification={identification} />
      ) : (
        <ProgressState identification={identification} />
      )}
    </Screen>
  );
}
