import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Fragment } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useTheme } from '../../context/ThemeContext';

export function RecentRejections({ orders }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Recently rejected" />
      <Card style={tw`py-0.5`}>
        {orders.map((order, index) => (
          <Fragment key={order.id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={CircleX}
              iconTone="red"
              title={order.farmName}
              subtitle={
                <>
                  <AppText isMono variant="caption" tone="muted">
                    {order.code}
                  </AppText>
                  <AppText variant="caption">“{order.rejectReason}”</AppText>
                </>
              }
              onPress={() =>
                navigation.navigate('OrderDetail', { orderId: order.id })
              }
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
