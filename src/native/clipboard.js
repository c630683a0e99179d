import Clipboard from '@react-native-clipboard/clipboard';

/** @type {import('../context/ServicesContext').Clipboard} */
export const clipboard = {
  async getString() {
    const text = await Clipboard.getString();
    // Android returns the string "null" for a copied image or file.
    return text === 'null' ? '' : text;
  },
  setString: text => Clipboard.setString(text),
};
