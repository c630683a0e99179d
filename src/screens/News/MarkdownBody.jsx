import { useMemo } from 'react';
import { Linking, Text, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { buildMarkdownStyles } from './markdownStyles';

const ALLOWED_LINK_PATTERN = /^(https|mailto|tel):/i;

// HTML, and a link with any other scheme, stay plain text.
const parser = MarkdownIt({ html: false, linkify: true });
parser.validateLink = url => ALLOWED_LINK_PATTERN.test(url);

function MarkdownLink({ url, style, children }) {
  const { showToast } = useToast();

  async function openLink() {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({
        tone: 'error',
        message: 'No app on this phone can open that link.',
      });
    }
  }

  return (
    <Text role="link" style={style} onPress={openLink}>
      {children}
    </Text>
  );
}

function renderHeading(node, children, _parents, styles) {
  return (
    <View key={node.key} accessible role="heading" style={styles.headingBlock}>
      {children}
    </View>
  );
}

const RULES = {
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, renderHeading]),
  ),
  // Loading a remote image would tell its host who reads the article.
  image: () => null,
  textgroup: (node, children, _parents, styles) => (
    <Text
      key={node.key}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.textgroup}
    >
      {children}
    </Text>
  ),
  link: (node, children, _parents, styles) => (
    <MarkdownLink key={node.key} url={node.attributes.href} style={styles.link}>
      {children}
    </MarkdownLink>
  ),
};

export function MarkdownBody({ text }) {
  const { colors } = useTheme();
  const styles = useMemo(() => buildMarkdownStyles(colors), [colors]);
  return (
    <Markdown markdownit={parser} rules={RULES} style={styles}>
      {text}
    </Markdown>
  );
}
