import { Switch } from 'react-native';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import SegmentedControl from '../../components/SegmentedControl';
import DescriptionRow from '../../components/DescriptionRow';
import { MAP_STYLES } from '../../constants/map';
import { useLocale } from '../../hooks/useLocale';
import { useMapStyle } from '../../hooks/useMapStyle';
import { useSetting } from '../../hooks/useSetting';
import { useServices } from '../../providers/AppContextProvider';
import { useTheme } from '../../providers/ThemeProvider';
import CatalogSection from './CatalogSection';
import VisitDataSection from './VisitDataSection';

export default function SettingsScreen({ navigation }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { appInfo } = useServices();
  const [defaultMapStyle, setDefaultMapStyle] = useSetting('mapStyle');
  const [, setCurrentMapStyle] = useMapStyle();
  const [diagnosticsEnabled, setDiagnosticsEnabled] = useSetting('diagnosticsEnabled');

  function selectMapStyle(mapStyle) {
    setDefaultMapStyle(mapStyle);
    setCurrentMapStyle(mapStyle);
  }

  return (
    <Screen>
      <ScreenHeader buttonType="menu" title={t('screens.Settings')} />
      <ScrollContent>
        <SectionLabel title={t('settings.defaultMapStyle')} />
        <SegmentedControl
          values={MAP_STYLES}
          selectedValue={defaultMapStyle}
          getLabel={(value) => t(`mapStyles.${value}`)}
          onSelect={selectMapStyle}
        />
        <CatalogSection />
        <VisitDataSection />
        <SectionLabel title={t('settings.privacy')} />
        <DescriptionRow
          icon="pulse-outline"
          title={t('settings.diagnostics')}
          description={t('settings.diagnosticsNote')}
        >
          <Switch
            aria-label={t('settings.diagnostics')}
            value={diagnosticsEnabled}
            onValueChange={setDiagnosticsEnabled}
            trackColor={{ false: colors.borderStrong, true: colors.visited }}
            thumbColor={colors.switchThumb}
            activeThumbColor={colors.switchThumb}
          />
        </DescriptionRow>
        <SectionLabel title={t('about.title')} />
        <DescriptionRow
          icon="information-circle-outline"
          title={t('settings.about')}
          description={t('settings.aboutNote', { version: appInfo.version })}
          onPress={() => navigation.navigate('About')}
        />
      </ScrollContent>
    </Screen>
  );
}
