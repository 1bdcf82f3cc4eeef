import { View } from 'react-native';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FooterBar from '../../components/FooterBar';
import IconButton from '../../components/IconButton';
import QueryFailure from '../../components/QueryFailure';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { useVisitDetailScreen } from './useVisitDetailScreen';
import VisitContent from './VisitContent';

export default function VisitDetailScreen({ route }) {
  const { t } = useLocale();
  const { visit, hasFailed, retryQuery, editVisit, requestDeletion, deletionPrompt } =
    useVisitDetailScreen(route.params.visitId);

  return (
    <Screen>
      <View aria-hidden={deletionPrompt.isVisible} style={layout.fill}>
        <ScreenHeader title={t('visit.title')}>
          {visit && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('visit.delete')}
              onPress={requestDeletion}
            />
          )}
        </ScreenHeader>
        <ScrollContent>
          {hasFailed && <QueryFailure onRetry={retryQuery} />}
          {!hasFailed && !visit && <Skeleton height={200} count={2} />}
          {visit && <VisitContent visit={visit} />}
        </ScrollContent>
        <FooterBar>
          <Button
            icon="create-outline"
            label={t('checkIn.editTitle')}
            disabled={!visit}
            onPress={editVisit}
          />
        </FooterBar>
      </View>
      <ConfirmSheet
        title={t('visit.deleteTitle')}
        body={t('visit.deleteBody')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        {...deletionPrompt}
      />
    </Screen>
  );
}
