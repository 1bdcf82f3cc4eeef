import { useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import OptionSheet from '../../components/OptionSheet';
import SegmentedControl from '../../components/SegmentedControl';
import StatusPill from '../../components/StatusPill';
import { MAP_STYLES } from '../../constants/map';
import { VISIT_FILTERS } from '../../domain/catalog/storeStatus';
import { useHasCatalog } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { useMapStyle } from '../../hooks/useMapStyle';
import { useSetting } from '../../hooks/useSetting';
import { useSessionState } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';

const STYLE_ICONS = { standard: 'map-outline', aerial: 'earth-outline', hybrid: 'layers-outline' };

export default function MapOptions() {
  const { t } = useLocale();
  const [markerFilter, setMarkerFilter] = useSetting('markerFilter');
  const [mapStyle, setMapStyle] = useMapStyle();
  const [isStyleSheetVisible, setIsStyleSheetVisible] = useState(false);
  const isOffline = useSessionState((session) => session.isOffline);
  const hasCatalog = useHasCatalog();

  return (
    <>
      <View style={layout.row}>
        <SegmentedControl
          isFloating
          values={VISIT_FILTERS}
          selectedValue={markerFilter}
          getLabel={(value) => t(`visitFilters.${value}`)}
          onSelect={setMarkerFilter}
          style={layout.fill}
        />
        <IconButton
          isFloating
          icon="layers-outline"
          label={t('map.style')}
          onPress={() => setIsStyleSheetVisible(true)}
        />
      </View>
      {isOffline && hasCatalog && (
        <StatusPill icon="cloud-offline-outline" text={t('map.offline')} />
      )}
      <OptionSheet
        isVisible={isStyleSheetVisible}
        title={t('map.style')}
        options={MAP_STYLES.map((value) => ({
          value,
          icon: STYLE_ICONS[value],
          label: t(`mapStyles.${value}`),
          note: t(`mapStyleNotes.${value}`),
        }))}
        selectedValue={mapStyle}
        onSelect={setMapStyle}
        onClose={() => setIsStyleSheetVisible(false)}
      />
    </>
  );
}
