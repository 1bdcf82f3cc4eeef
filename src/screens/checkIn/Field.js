import { StyleSheet } from 'react-native';
import Notice from '../../components/Notice';
import SectionLabel from '../../components/SectionLabel';
import { MAX_COMMENT_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';

/** A form control with its label above and its error below. */
export default function Field({ errorCode, children, ...labelProps }) {
  const { t } = useLocale();
  return (
    <>
      <SectionLabel {...labelProps} />
      {children}
      {errorCode && (
        <Notice
          text={t(`checkIn.errors.${errorCode}`, { maxLength: MAX_COMMENT_LENGTH })}
          style={styles.error}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: SPACING.sm },
});
