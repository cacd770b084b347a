const WARNING_PATTERN = /^Unknown event handler property|non-boolean attribute/;
const NATIVE_PROP_PATTERN = /^(accessible|on\w*Responder\w*)$/;

/**
 * The muscle map's library sets React Native props on its SVG elements, and react-native-svg hands
 * them to the DOM, where React warns about each. They are valid on a phone.
 */
export function ignoreSvgPropWarnings() {
  const logError = console.error;
  console.error = (message, ...values) => {
    const isNativePropWarning =
      WARNING_PATTERN.test(message) && values.some((value) => NATIVE_PROP_PATTERN.test(value));
    if (!isNativePropWarning) logError(message, ...values);
  };
}
