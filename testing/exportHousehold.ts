import type { Member } from '@/domain/members/member';
import { createExportService, type ExportService } from '@/services/exports/exportService';
import { createMemberService, type MemberService } from '@/services/members/memberService';
import { createReadingService, type ReadingService } from '@/services/readings/readingService';

import { addMember, type TestContext } from './testContext';

export interface ExportHousehold {
  context: TestContext;
  sam: Member;
  maya: Member;
  service: ExportService;
  members: MemberService;
  readings: ReadingService;
}

const openServices: ExportService[] = [];

afterEach(() => Promise.all(openServices.splice(0).map((service) => service.stop())));

/** Returns a service that is stopped after the test. Until it is started, no commit triggers it. */
export function createTestExportService(context: TestContext): ExportService {
  const service = createExportService(context);
  openServices.push(service);
  return service;
}

/** Adds Sam and Maya to the account. */
export async function createExportHousehold(context: TestContext): Promise<ExportHousehold> {
  return {
    context,
    sam: await addMember(context),
    maya: await addMember(context, { name: 'Maya', sex: 'female' }),
    service: createTestExportService(context),
    members: createMemberService(context),
    readings: createReadingService(context),
  };
}
