import { OtpInput } from 'react-native-otp-entry';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../theme/typography';

export const CODE_LENGTH = 6;

/** Six boxes over one text input. Other props, `ref` included, go to OtpInput. */
export function CodeInput({ hasError, ...otpInputProps }) {
  const { tw, colors } = useTheme();
  return (
    <OtpInput
      numberOfDigits={CODE_LENGTH}
      focusColor={hasError ? colors.red : colors.primary}
      textInputProps={{
        'aria-label': 'Six-digit code',
        'aria-invalid': hasError,
      }}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      theme={{
        containerStyle: tw`gap-2`,
        pinCodeContainerStyle: tw.style(
          'h-14 w-auto flex-1 rounded-xl',
          hasError ? 'border-red' : 'border-outline',
        ),
        focusedPinCodeContainerStyle: tw`border-2`,
        focusStickStyle: tw`h-6`,
        pinCodeTextStyle: tw.style('text-[21px] text-ink', {
          fontFamily: FONTS.monoSemibold,
        }),
      }}
      {...otpInputProps}
    />
  );
}
