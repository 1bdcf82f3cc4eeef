import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import logo from '../../../assets/logo.png';
import AppText from '../../components/AppText';
import DescriptionRow from '../../components/DescriptionRow';
import { getRowEdges } from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import Wordmark from '../../components/Wordmark';
import { RADII, SPACING } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../providers/AppContextProvider';

const PRIVACY_ICONS = {
  visits: 'phone-portrait-outline',
  location: 'location-outline',
  diagnostics: 'pulse-outline',
  network: 'globe-outline',
};
const CREDIT_ICONS = {
  tiles: 'map-outline',
  municipalities: 'business-outline',
  stations: 'train-outline',
  outlines: 'shapes-outline',
  artwork: 'text-outline',
};

function Section({ name, iconsByTopic }) {
  const { t } = useLocale();
  const topics = Object.keys(iconsByTopic);
  return (
    <>
      <SectionLabel title={t(`about.${name}.title`)} />
      {topics.map((topic, index) => (
        <DescriptionRow
          key={topic}
          icon={iconsByTopic[topic]}
          title={t(`about.${name}.${topic}.title`)}
          description={t(`about.${name}.${topic}.body`)}
          {...getRowEdges(index, topics.length)}
        />
      ))}
    </>
  );
}

export default function AboutScreen() {
  const { t } = useLocale();
  const { appInfo } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollContent>
        <View style={styles.identity}>
          <Image source={logo} style={styles.logo} />
          <Wordmark />
          <AppText variant="secondary" color="textSecondary">
            {t('about.version', { version: appInfo.version })}
          </AppText>
        </View>
        <Notice tone="neutral" icon="information-circle" text={t('about.disclaimer')} />
        <Section name="privacy" iconsByTopic={PRIVACY_ICONS} />
        <Section name="credits" iconsByTopic={CREDIT_ICONS} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.lg },
  logo: { width: 88, height: 88, borderRadius: RADII.largeCard },
});
