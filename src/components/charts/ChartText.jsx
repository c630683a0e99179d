import { Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../theme/typography';
import { LABEL_FONT_SIZE } from './labelLayout';

/** Text inside a ChartFrame, centred on `x` by default. Other props go to the SVG element. */
export function ChartText({ isEmphasized = false, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      textAnchor="middle"
      fontSize={LABEL_FONT_SIZE}
      fontFamily={isEmphasized ? FONTS.bold : FONTS.regular}
      fill={isEmphasized ? colors.ink : colors.muted}
      {...textProps}
    />
  );
}

/** Draws the result of `positionLabels`. */
export function ChartLabels({ labels, isEmphasized }) {
  return labels.map(({ text, x, y }) => (
    <ChartText key={`${x}/${y}`} x={x} y={y} isEmphasized={isEmphasized}>
      {text}
    </ChartText>
  ));
}
