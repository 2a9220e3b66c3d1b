import { useNavigation } from '@react-navigation/native';
import { takesTickets } from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IssueBar } from '../../components/ticketing/issue-bar';
import { bookingLine } from '../../components/ticketing/leg-text';
import { LegCard } from '../../components/ticketing/leg-card';
import { LooseCodeCard } from '../../components/ticketing/loose-code-card';
import { PassIntake } from '../../components/ticketing/pass-intake';
import { SlotRow } from '../../components/ticketing/slot-row';
import { TicketSheet } from '../../components/ticketing/ticket-sheet';
import { TripGate } from '../../components/ticketing/trip-gate';
import {
  confirm,
  confirmDiscard,
  EmptyState,
  IconButton,
  Screen,
  Section,
} from '../../components/ui';
import { useParams } from '../../hooks/use-navigation';
import {
  useTicketDesk,
  type TicketedTrip,
} from '../../hooks/ticketing/use-ticketing';
import { useUnsavedGuard } from '../../hooks/use-unsaved-guard';
import { problemText } from '../../services/error-text';
import { RequestError } from '../../services/request-error';
import { showToast } from '../../stores/toast.store';
import { draftOf, type Slot } from '../../utils/ticketing/ticket-drafts';

function problemOfDraft(error: unknown, index: number): string | undefined {
  const fields =
    error instanceof RequestError ? Object.entries(error.fields) : [];
  const refused = fields.find(([path]) => path.startsWith(`tickets.${index}.`));
  return refused && problemText(refused[1]);
}

function TicketDeskScreen(ticketed: TicketedTrip): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip } = ticketed;
  const desk = useTicketDesk(ticketed);
  const { slots, drafts, drafted } = desk;
  const [editing, setEditing] = useState<Slot | null>(null);
  useUnsavedGuard(drafted.length + drafts.loose.length > 0, confirmDiscard);

  const editItinerary = {
    label: t('ticketing.tickets.editItinerary'),
    onPress: () =>
      navigation.navigate('StaffItinerary', { bookingId: trip.id }),
  };
  const withdraw = async ({ ticket, traveller }: Slot): Promise<void> => {
    const sure = await confirm({
      title: t('ticketing.withdraw.title', { name: traveller.nameLatin }),
      message: t('ticketing.withdraw.message'),
      confirmLabel: t('ticketing.slot.withdraw'),
      destructive: true,
    });
    if (sure && ticket)
      desk.withdraw.mutate(ticket, {
        onSuccess: () => showToast(t('ticketing.withdraw.done')),
      });
  };
  const renderSlot = (slot: Slot): ReactElement => (
    <SlotRow
      slot={slot}
      draft={drafts.bySlot[slot.key]}
      check={desk.check(slot)}
      problem={problemOfDraft(desk.issue.error, drafted.indexOf(slot))}
      onEdit={() => setEditing(slot)}
      onChangeDraft={(draft) => desk.setDraft(slot, draft)}
      onWithdraw={() => void withdraw(slot)}
    />
  );

  return (
    <Screen
      title={t('ticketing.tickets.title')}
      subtitle={bookingLine(trip)}
      actions={<IconButton icon="calendar-edit" {...editItinerary} />}
      footer={
        (drafted.length > 0 || desk.withdraw.isError) && (
          <IssueBar desk={desk} />
        )
      }
    >
      {slots.length > 0 ? (
        <PassIntake
          kind={
            slots.some(({ item }) => item.kind === 'flight') ? 'flight' : 'rail'
          }
          onRead={desk.add}
        />
      ) : (
        <EmptyState
          icon="ticket-outline"
          title={t('ticketing.tickets.noLegs')}
          message={t('ticketing.tickets.noLegsHint')}
          action={editItinerary}
        />
      )}
      {drafts.loose.length > 0 && (
        <Section
          title={t('ticketing.loose.title')}
          hint={t('ticketing.loose.hint')}
        >
          {drafts.loose.map((code) => (
            <LooseCodeCard
              key={code.key}
              code={code}
              trip={trip}
              slots={slots}
              onPlace={(slot) => desk.place(code, slot)}
              onDrop={() => desk.dropLoose(code)}
            />
          ))}
        </Section>
      )}
      {trip.itinerary.filter(takesTickets).map((item) => (
        <LegCard
          key={item.id}
          item={item}
          slots={slots.filter((slot) => slot.item === item)}
          renderSlot={renderSlot}
        />
      ))}
      {editing && (
        <TicketSheet
          slot={editing}
          draft={drafts.bySlot[editing.key] ?? draftOf(editing)}
          onDone={(draft) => desk.setDraft(editing, draft)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

export function StaffTicketsScreen(): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = useParams<'StaffTickets'>();
  return (
    <TripGate title={t('ticketing.tickets.title')} bookingId={bookingId}>
      {(ticketed) => <TicketDeskScreen key={bookingId} {...ticketed} />}
    </TripGate>
  );
}
