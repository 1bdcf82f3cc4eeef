import { useRef } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FooterBar from '../../components/FooterBar';
import Notice from '../../components/Notice';
import RatingInput from '../../components/RatingInput';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import CommentField from './CommentField';
import DateTimeField from './DateTimeField';
import Field from './Field';
import PhotoField from './PhotoField';
import StoreField from './StoreField';
import { useCheckInScreen } from './useCheckInScreen';

/** The form of a new visit and of an edit. */
export default function CheckInScreen({ route }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const form = useCheckInScreen(route.params);
  const { draft, errors, updateDraft } = form;
  const scrollRef = useRef(null);
  const commentRef = useRef(null);

  // The comment is the last field, and the keyboard shrinks the scroll view as it opens.
  function revealComment() {
    if (commentRef.current?.isFocused()) scrollRef.current.scrollToEnd();
  }

  function handleSave() {
    const { rating, visitedAt } = form.submitDraft();
    if (rating || visitedAt) scrollRef.current.scrollTo({ y: 0 });
  }

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the footer's inset may go under it.
        keyboardVerticalOffset={Math.min(SPACING.md - insets.bottom, 0)}
        aria-hidden={form.discardPrompt.isVisible}
        style={layout.fill}
      >
        <ScreenHeader
          buttonType="close"
          title={t(draft.isNew ? 'checkIn.title' : 'checkIn.editTitle')}
        />
        <ScrollContent ref={scrollRef} onLayout={revealComment}>
          <StoreField draft={draft} onChange={(storeId) => updateDraft({ storeId })} />
          <Field title={t('checkIn.rating')} errorCode={errors.rating}>
            <RatingInput rating={draft.rating} onChange={(rating) => updateDraft({ rating })} />
          </Field>
          <Field title={t('checkIn.dateAndTime')} errorCode={errors.visitedAt}>
            <DateTimeField
              visitedAt={draft.visitedAt}
              onChange={(visitedAt) => updateDraft({ visitedAt })}
            />
          </Field>
          <PhotoField photos={draft.photos} {...form.photoControls} />
          <CommentField
            ref={commentRef}
            comment={draft.comment}
            errorCode={errors.comment}
            onChange={(comment) => updateDraft({ comment })}
          />
        </ScrollContent>
        <FooterBar>
          {form.status === 'failed' && <Notice text={t('checkIn.saveFailed')} />}
          <Button
            label={t('common.save')}
            isBusy={form.status === 'saving'}
            disabled={form.photoControls.isAdding}
            onPress={handleSave}
          />
        </FooterBar>
      </KeyboardAvoidingView>
      <ConfirmSheet
        title={t(draft.isNew ? 'checkIn.discardTitle' : 'checkIn.discardEditTitle')}
        body={t('checkIn.discardBody')}
        confirmLabel={t('checkIn.discard')}
        cancelLabel={t('checkIn.keepEditing')}
        {...form.discardPrompt}
      />
    </Screen>
  );
}
