import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import Markdown, {
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { fonts } from '../theme/typography';
import { escapeMeasurements, markdownParser } from '../utils/markdown';
import { Typography, type TypographyProps } from './Typography';

const styles = StyleSheet.create({ emphasis: { fontFamily: fonts.bold } });

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

const renderEmphasis: RenderFunction = (node, children) => (
  <Text key={node.key} style={styles.emphasis}>
    {children}
  </Text>
);

// Every rule yields inline text, so the result inherits the enclosing Typography.
const RULES: RenderRules = {
  body: renderChildren,
  textgroup: renderChildren,
  paragraph: (node, children) => (
    <Fragment key={node.key}>
      {node.index > 0 && '\n\n'}
      {children}
    </Fragment>
  ),
  text: node => node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
  strong: renderEmphasis,
  em: renderEmphasis,
};

/** The model's text, with its emphasis in bold. */
export function RichText({
  children,
  ...typographyProps
}: TypographyProps & { children: string }) {
  return (
    <Typography {...typographyProps}>
      <Markdown markdownit={markdownParser} rules={RULES}>
        {escapeMeasurements(children)}
      </Markdown>
    </Typography>
  );
}
