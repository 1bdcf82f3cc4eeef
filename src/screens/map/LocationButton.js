import IconButton from '../../components/IconButton';
import { requestPosition } from '../../actions/location';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLocale } from '../../hooks/useLocale';

export default function LocationButton({ onLocate, style }) {
  const { t } = useLocale();
  const [locateUser, isLocating] = useBusyAction('location_failed', async (context) =>
    onLocate(await requestPosition(context))
  );
  return (
    <IconButton
      isFloating
      icon="locate"
      label={t('map.myLocation')}
      isBusy={isLocating}
      onPress={locateUser}
      style={style}
    />
  );
}
