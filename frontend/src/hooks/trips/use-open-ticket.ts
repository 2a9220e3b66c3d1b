import { useNavigation } from '@react-navigation/native';
import type { TicketDto } from '@travel-booking/contract';

export function useOpenTicket(): (ticket: TicketDto) => void {
  const navigation = useNavigation();
  return ({ bookingId, id }) =>
    navigation.navigate('Ticket', { bookingId, ticketId: id });
}
