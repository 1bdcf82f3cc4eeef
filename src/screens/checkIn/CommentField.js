import { StyleSheet } from 'react-native';
import AppTextInput from '../../components/AppTextInput';
import { MAX_COMMENT_LENGTH } from '../../constants/limits';
import { RADII } from '../../constants/theme';
import { getCommentLength } from '../../domain/visits/visitSchema';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../providers/ThemeProvider';
import Field from './Field';

export default function CommentField({ ref, comment, errorCode, onChange }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const length = getCommentLength(comment);
  const isTooLong = length > MAX_COMMENT_LENGTH;
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: isTooLong ? colors.danger : colors.border,
  };

  return (
    <Field
      title={t('checkIn.comment')}
      note={`${length}/${MAX_COMMENT_LENGTH}`}
      noteColor={isTooLong ? 'danger' : 'accent'}
      errorCode={errorCode}
    >
      <AppTextInput
        ref={ref}
        multiline
        aria-label={t('checkIn.comment')}
        placeholder={t('checkIn.commentPlaceholder')}
        text={comment}
        onChangeText={onChange}
        style={[styles.input, colorStyle]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 120,
    padding: 14,
    paddingTop: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
    textAlignVertical: 'top',
  },
});
