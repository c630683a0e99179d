import { FONTS } from '../../theme/typography';

/** Overrides every colour and font of react-native-markdown-display's defaults. */
export function buildMarkdownStyles(colors) {
  const heading = { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 };
  const subheading = { fontFamily: FONTS.semibold, fontSize: 15 };
  const code = {
    fontFamily: FONTS.mono,
    fontSize: 13,
    backgroundColor: colors.background,
    borderWidth: 0,
  };
  const listMarker = { marginLeft: 2, marginRight: 8, color: colors.primary };

  return {
    body: {
      color: colors.ink,
      fontFamily: FONTS.regular,
      fontSize: 15,
      lineHeight: 23,
    },
    textgroup: { flexShrink: 1 },
    paragraph: { marginTop: 6, marginBottom: 6 },
    headingBlock: { marginTop: 12, marginBottom: 4 },
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    // Android falls back to the system font when a custom family has a fontWeight.
    strong: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    link: { color: colors.primary },
    list_item: { marginVertical: 2 },
    bullet_list_icon: listMarker,
    ordered_list_icon: { ...listMarker, fontVariant: ['tabular-nums'] },
    blockquote: {
      backgroundColor: colors.primaryTint,
      borderColor: colors.primary,
      marginLeft: 0,
      marginVertical: 8,
      paddingHorizontal: 12,
      paddingVertical: 4,
    },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.border, marginVertical: 12 },
    table: { borderWidth: 0, marginVertical: 6 },
    tr: { borderColor: colors.border },
    th: { fontFamily: FONTS.semibold },
    blocklink: { borderBottomWidth: 0 },
  };
}
