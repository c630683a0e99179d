import { useNavigation } from '@react-navigation/native';

/**
 * Opens the PDF of an order's packing slip and tube labels.
 * @returns {(order: {id: string, code: string, businessId: string}) => void}
 */
export function usePrintLabels() {
  const navigation = useNavigation();

  return function printLabels({ id, code, businessId }) {
    navigation.navigate('Document', {
      title: 'Labels',
      url: `/orders/${id}/labels/pdf`,
      path: `${businessId}/orders/${id}/${code}-labels.pdf`,
    });
  };
}
