import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  ACCOUNT_DOCUMENT,
  createRulesEnvironment,
  LATER_TIME,
  MEMBER_DOCUMENT,
  OPTIONAL_MEMBER_FIELDS,
  OPTIONAL_READING_FIELDS,
  READING_DOCUMENT,
  seedDocuments,
  SUMMARY_DOCUMENT,
  type TestFirestore,
} from './fixtures';

/** Each role is also a uid. `acceptedFriend` sorts before `owner`, and `secondFriend` after it. */
const SIGNED_IN_ROLES = [
  'owner',
  'acceptedFriend',
  'secondFriend',
  'pendingFriend',
  'declinedFriend',
  'removedFriend',
  'stranger',
] as const;
const ROLES = [...SIGNED_IN_ROLES, 'signedOut'] as const;
const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;

type Role = (typeof ROLES)[number];
type Operation = (typeof OPERATIONS)[number];

interface DocumentCase {
  path: string;
  /** A valid document and a valid change, so that only the role decides. */
  data: DocumentData;
  change: DocumentData;
}

interface AccessCase extends DocumentCase {
  /** Every other combination of operation and role is denied. */
  allowedRoles: Partial<Record<Operation, readonly Role[]>>;
}

function createFriendship(requesterId: Role, addresseeId: Role, status: string): DocumentData {
  return { requesterId, addresseeId, status };
}

const OWNER = ['owner'] as const;
const OWNER_AND_FRIENDS = ['owner', 'acceptedFriend', 'secondFriend'] as const;

const ACCESS_CASES: AccessCase[] = [
  {
    path: 'accounts/owner',
    data: ACCOUNT_DOCUMENT,
    change: { displayName: 'Samuel' },
    allowedRoles: { get: OWNER, update: OWNER },
  },
  {
    path: 'accounts/owner/members/sam',
    data: MEMBER_DOCUMENT,
    change: {
      heightCm: 179,
      'fieldUpdatedAt.heightCm': LATER_TIME,
      serverUpdatedAt: serverTimestamp(),
    },
    allowedRoles: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'accounts/owner/members/sam/readings/first',
    data: READING_DOCUMENT,
    change: { weightKg: 76, updatedAt: LATER_TIME, serverUpdatedAt: serverTimestamp() },
    allowedRoles: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'accounts/owner/memberSummaries/sam',
    data: SUMMARY_DOCUMENT,
    change: { readingsUpdatedAt: 1000 },
    allowedRoles: {
      get: OWNER_AND_FRIENDS,
      list: OWNER_AND_FRIENDS,
      create: OWNER,
      update: OWNER,
      delete: OWNER,
    },
  },
  {
    path: 'accounts/owner/rateLimits/friendRequests',
    data: { sentAt: [new Date(0)] },
    change: { sentAt: [] },
    allowedRoles: {},
  },
  {
    path: 'friendCodes/ABCD2345',
    data: { displayName: 'Sam' },
    change: { displayName: 'Samuel' },
    allowedRoles: { get: SIGNED_IN_ROLES },
  },
  {
    path: 'friendships/acceptedFriend_owner',
    data: createFriendship('acceptedFriend', 'owner', 'accepted'),
    change: { requesterId: 'stranger' },
    allowedRoles: { get: ['owner', 'acceptedFriend'] },
  },
  {
    path: 'friendships/owner_pendingFriend',
    data: createFriendship('pendingFriend', 'owner', 'pending'),
    change: { status: 'accepted' },
    allowedRoles: { get: ['owner', 'pendingFriend'] },
  },
  { path: 'unknownCollection/owner', data: { value: 1 }, change: { value: 2 }, allowedRoles: {} },
];

let environment: RulesTestEnvironment;
let clients: Record<Role, TestFirestore>;

function createClient(role: Role): TestFirestore {
  if (role === 'signedOut') return environment.unauthenticatedContext().firestore();
  return environment.authenticatedContext(role).firestore();
}

function deleteDocument(path: string): Promise<void> {
  return environment.withSecurityRulesDisabled((context) =>
    deleteDoc(doc(context.firestore(), path)),
  );
}

function runOperation(
  role: Role,
  operation: Operation,
  { path, data, change }: DocumentCase,
): Promise<unknown> {
  const reference = doc(clients[role], path);
  switch (operation) {
    case 'get':
      return getDocFromServer(reference);
    case 'list':
      return getDocsFromServer(reference.parent);
    case 'create':
      return setDoc(reference, data);
    case 'update':
      return updateDoc(reference, change);
    case 'delete':
      return deleteDoc(reference);
  }
}

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return false;
    throw error;
  }
}

/** Tries `operation` as each role, always on the same state of the document. */
async function listAllowedRoles(operation: Operation, documentCase: DocumentCase): Promise<Role[]> {
  const { path, data } = documentCase;
  const restoreDocument = () => seedDocuments(environment, { [path]: data });
  const prepareDocument = operation === 'create' ? () => deleteDocument(path) : restoreDocument;
  const allowedRoles: Role[] = [];

  await prepareDocument();
  for (const role of ROLES) {
    if (await isAllowed(runOperation(role, operation, documentCase))) {
      allowedRoles.push(role);
      await prepareDocument();
    }
  }
  await restoreDocument();
  return allowedRoles;
}

beforeAll(async () => {
  environment = await createRulesEnvironment('demo-rules-access');
  clients = Object.fromEntries(ROLES.map((role) => [role, createClient(role)])) as typeof clients;
  await environment.clearFirestore();
  await seedDocuments(environment, {
    ...Object.fromEntries(ACCESS_CASES.map(({ path, data }) => [path, data])),
    'friendships/owner_secondFriend': createFriendship('owner', 'secondFriend', 'accepted'),
    'friendships/declinedFriend_owner': createFriendship('declinedFriend', 'owner', 'declined'),
    'friendships/owner_removedFriend': createFriendship('removedFriend', 'owner', 'accepted'),
  });
  await deleteDocument('friendships/owner_removedFriend');
});
afterAll(() => environment.cleanup());

describe.each(ACCESS_CASES)('$path', (accessCase) => {
  for (const operation of OPERATIONS) {
    const expectedRoles = accessCase.allowedRoles[operation] ?? [];

    it(`allows ${operation} for ${expectedRoles.join(', ') || 'no role'}`, async () => {
      expect(await listAllowedRoles(operation, accessCase)).toEqual(expectedRoles);
    });
  }
});

it.each(Object.entries(OPTIONAL_MEMBER_FIELDS))(
  'lets only the owner write the member field %s',
  async (name, value) => {
    const allowedRoles = await listAllowedRoles('update', {
      path: 'accounts/owner/members/sam',
      data: MEMBER_DOCUMENT,
      change: {
        [name]: value,
        [`fieldUpdatedAt.${name}`]: LATER_TIME,
        serverUpdatedAt: serverTimestamp(),
      },
    });
    expect(allowedRoles).toEqual(OWNER);
  },
);

it.each(Object.entries(OPTIONAL_READING_FIELDS))(
  'lets only the owner write the reading field %s',
  async (name, value) => {
    const editTimes = {
      updatedAt: LATER_TIME,
      noteUpdatedAt: LATER_TIME,
      serverUpdatedAt: serverTimestamp(),
    };
    const allowedRoles = await listAllowedRoles('update', {
      path: 'accounts/owner/members/sam/readings/first',
      data: { ...READING_DOCUMENT, note: null },
      change: { ...editTimes, [name]: value },
    });
    expect(allowedRoles).toEqual(OWNER);
  },
);

describe.each(['requesterId', 'addresseeId'])('friendships where %s is the owner', (field) => {
  function queryFriendships(role: Role): Promise<unknown> {
    const friendships = collection(clients[role], 'friendships');
    return getDocsFromServer(query(friendships, where(field, '==', 'owner')));
  }

  it('allows the query for owner', async () => {
    expect(await isAllowed(queryFriendships('owner'))).toBe(true);
  });

  it.each(ROLES.filter((role) => role !== 'owner'))('denies the query for %s', async (role) => {
    expect(await isAllowed(queryFriendships(role))).toBe(false);
  });
});
