import { render, screen } from '@testing-library/react-native';
import AppTextInput from '../../src/components/AppTextInput';
import ThemeProvider from '../../src/providers/ThemeProvider';

function ThemedInput({ scheme, text }) {
  return (
    <ThemeProvider scheme={scheme}>
      <AppTextInput aria-label="Comment" text={text} />
    </ThemeProvider>
  );
}

test('does not write typed text back to the native input', () => {
  render(<ThemedInput scheme="light" text="" />);

  screen.rerender(<ThemedInput scheme="light" text="まど" />);

  expect(screen.getByLabelText('Comment')).toHaveProp('defaultValue', '');
});

test('keeps typed text when the colour scheme changes', () => {
  render(<ThemedInput scheme="light" text="" />);

  screen.rerender(<ThemedInput scheme="dark" text="まど" />);

  expect(screen.getByLabelText('Comment')).toHaveProp('defaultValue', 'まど');
});
