import {expect, type APIRequestContext} from '@playwright/test';
import type {Round, Schemas} from '../../../src/services/types';

export const ADMIN = {name: 'Maya Ortiz', phone: '+13035550142'};
export const DEMO_MEMBER = {name: 'Daniel Cho', phone: '+13035550133'};
export const DEMO_NAMELESS_MEMBER = {phone: '+13035550100'};

export type LeagueName = 'empty' | 'demo' | '200-members' | '2000-members';

export interface Account {
  phone: string;
}

export function getInstantInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * 60 * 60 * 1000).toISOString();
}

/** Arranges and inspects a test's data through the real API. */
export class League {
  private tokensByPhone = new Map<string, string>();
  private memberCount = 0;

  constructor(private request: APIRequestContext) {}

  /** An empty league has ADMIN as its only member. */
  async reset(league: LeagueName) {
    this.tokensByPhone.clear();
    await expect(
      await this.request.post(`/dev/reset/${league}`, {
        maxRetries: 2,
        timeout: 120_000,
      }),
    ).toBeOK();
  }

  async listTexts({phone}: Account): Promise<string[]> {
    const texts: {to: string; body: string}[] = await (
      await this.request.get('/dev/texts', {maxRetries: 2})
    ).json();
    return texts
      .filter(text => text.to.startsWith(`${phone.slice(1)}@`))
      .map(text => text.body);
  }

  async readCode(account: Account): Promise<string> {
    const codes = (await this.listTexts(account)).flatMap(
      text => text.match(/\b\d{6}\b/) ?? [],
    );
    return codes.at(-1)!;
  }

  private async getToken({phone}: Account) {
    if (!this.tokensByPhone.has(phone)) {
      await expect(
        await this.request.post('/auth/code', {data: {phone}}),
      ).toBeOK();
      const response = await this.request.post('/auth/verify', {
        data: {phone, code: await this.readCode({phone})},
      });
      this.tokensByPhone.set(phone, (await response.json()).token);
    }
    return this.tokensByPhone.get(phone);
  }

  /** `route` is a method and a path, such as "GET /me". */
  async callApi<Reply = unknown>(
    account: Account,
    route: string,
    data?: object,
  ): Promise<Reply> {
    const [method, path] = route.split(' ');
    const headers = {Authorization: `Bearer ${await this.getToken(account)}`};
    const response = await this.request.fetch(path, {
      method,
      headers,
      data,
      maxRetries: 2,
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? (undefined as Reply) : response.json();
  }

  addMember(fields: Partial<Schemas['AdminMemberCreateRequest']> = {}) {
    this.memberCount += 1;
    return this.callApi<Schemas['AdminMember']>(ADMIN, 'POST /admin/members', {
      phone: `+1720555${1000 + this.memberCount}`,
      ...fields,
    });
  }

  async addMembers(names: string[]) {
    const members = [];
    for (const name of names) {
      members.push(await this.addMember({name}));
    }
    return members;
  }

  createRound(fields: Partial<Schemas['RoundInputRequest']> = {}) {
    return this.callApi<Round>(ADMIN, 'POST /admin/rounds', {
      courseName: 'Willow Creek Golf Club',
      format: 'scramble',
      teeTime: getInstantInHours(72),
      rsvpDeadline: getInstantInHours(26),
      ...fields,
    });
  }

  async setRsvps(
    round: Round,
    members: {id: string}[],
    response: 'in' | 'out' = 'in',
  ) {
    for (const member of members) {
      await this.callApi(
        ADMIN,
        `PUT /admin/rounds/${round.id}/rsvps/${member.id}`,
        {response},
      );
    }
  }

  /** Sets every member of `groups` to "in", and posts the groups. */
  async postPairings(round: Round, groups: {id: string}[][]) {
    await this.setRsvps(round, groups.flat());
    return this.callApi<Round>(
      ADMIN,
      `PUT /admin/rounds/${round.id}/pairings`,
      {
        pairingsVersion: round.pairingsVersion,
        groups: groups.map(members => ({
          memberIds: members.map(member => member.id),
        })),
      },
    );
  }
}
