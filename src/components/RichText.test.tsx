import { render, screen } from '@testing-library/react-native';

import { fonts } from '../theme/typography';
import { RichText } from './RichText';

test('emphasis is bold', () => {
  render(<RichText>Tira **hacia un lado**.</RichText>);

  expect(screen.getByText('hacia un lado')).toHaveStyle({
    fontFamily: fonts.bold,
  });
});

test.each([
  '![foto](https://example.com/a.png)',
  '[enlace](tel:112)',
  '120*60*40',
  'Uno\n\nDos',
])('%j stays text', text => {
  render(<RichText>{text}</RichText>);

  expect(screen.root).toHaveTextContent(text, { normalizer: value => value });
});
