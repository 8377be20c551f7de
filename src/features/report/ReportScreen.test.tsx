import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemberService } from '@/services/members/memberService';
import { createReadingService } from '@/services/readings/readingService';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { ReportScreen } from './ReportScreen';

/** Sam has one reading with a note, 100 days old. */
async function openReport(memberChange = {}) {
  const context = await createTestContext();
  const member = await addMember(context);
  const { id } = await addScaleReading(context, member, {
    takenAt: context.clock.getTime() - 100 * 86_400_000,
  });
  await createReadingService(context).saveNote(id, 'After the flu');
  await createMemberService(context).editMember(member.id, memberChange);
  await renderScreen(context, ReportScreen, { memberId: member.id });
  return context;
}

async function shareReport() {
  await screen.findByText('A PDF for your doctor');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share PDF' })));
}

it('leaves the notes out by default', async () => {
  const { printer } = await openReport();
  await shareReport();
  expect(printer.sharedDocument.html).not.toContain('After the flu');
});

it('includes the notes when they are chosen', async () => {
  const { printer } = await openReport();
  fireEvent.press(await screen.findByRole('switch', { name: 'Include notes' }));
  await shareReport();
  expect(printer.sharedDocument.html).toContain('After the flu');
});

it('offers no PDF for a period without readings', async () => {
  await openReport();
  fireEvent.press(await screen.findByText('Last 3 months'));
  expect(await screen.findByText('Nothing to report')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('shows no weight of a member who hides their numbers', async () => {
  await openReport({ hidesNumbers: true });
  expect(await screen.findByText('Show my numbers')).toBeOnTheScreen();
  expect(screen.queryByText('76.4')).toBeNull();
});

it('reports a failure to print', async () => {
  const { printer, loggedErrors } = await openReport();
  printer.sharePdf = () => Promise.reject(new Error('disk full'));
  await shareReport();
  expect(screen.getByText('Couldn’t make the report. Try again.')).toBeOnTheScreen();
  expect(loggedErrors.splice(0)).toHaveLength(1);
});
