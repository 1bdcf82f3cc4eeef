import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_COMMENT_LENGTH } from '../../constants/limits';
import { RADII } from '../../constants/theme';
import { getCommentLength } from '../../domain/visits/visitSchema';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../providers/ThemeProvider';
import Field from './Field';

/** Uses neither `value` nor `maxLength`, because both interrupt Japanese composition on iOS. */
export default function CommentField({ ref, comment, errorCode, onChange }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [initialComment] = useState(comment);
  const length = getCommentLength(comment);
  const isTooLong = length > MAX_COMMENT_LENGTH;
  const colorStyle = {
    color: colors.textPrimary,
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
      <TextInput
        ref={ref}
        multiline
        aria-label={t('checkIn.comment')}
        placeholder={t('checkIn.commentPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        defaultValue={initialComment}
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
    fontSize: 15,
    textAlignVertical: 'top',
  },
});
