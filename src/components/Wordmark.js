import { StyleSheet } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import AppText from './AppText';

export default function Wordmark() {
  const { t } = useLocale();
  return (
    <>
      <AppText variant="title" style={styles.name}>
        {t('app.name')}
      </AppText>
      <AppText variant="label" color="accent">
        {t('app.tagline')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 32, lineHeight: 44 },
});
