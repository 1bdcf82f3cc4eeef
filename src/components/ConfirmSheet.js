import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import Button from './Button';
import Message from './Message';
import Sheet from './Sheet';

/** Confirms a destructive action. Render it last in its Screen. */
export default function ConfirmSheet({
  isVisible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  return (
    <Sheet isInline isVisible={isVisible} onClose={onCancel}>
      <View style={styles.content}>
        <Message icon="trash-outline" tone="negative" title={title} body={body}>
          {/* The buttons stay on screen while a cancelled sheet slides away. */}
          <Button
            variant="danger"
            label={confirmLabel}
            onPress={isVisible ? onConfirm : undefined}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </Message>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
});
