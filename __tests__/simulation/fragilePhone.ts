import { Refusal } from '../../server/http/refusal';
import { memoryFiles } from '../support/memoryFiles';
import { memoryStorage } from '../support/memoryStorage';
import { openPhone } from '../support/phone';

const sizeOf = (values) => [...values.values()].reduce((sum, value) => sum + value.length, 0);

/** A phone whose app can be killed between two writes, on a bad line, with little space. */
export class FragilePhone {
  values = new Map();
  files = memoryFiles();
  capacity = Infinity;
  clockErrorMs = 0;
  /** What becomes of the next requests. */
  fates = [];
  /** Requests that the phone gave up on, but that are still on their way. */
  late = [];

  constructor({ server, farm, member, tamper, saveMeanwhile }) {
    Object.assign(this, { server, farm, member, tamper, saveMeanwhile });
  }

  get killed() {
    return this.life.writesLeft < 0;
  }

  async open() {
    // Whatever the earlier run of the app still had in flight dies with it.
    if (this.life) this.life.writesLeft = -1;
    const life = (this.life = { writesLeft: Infinity });
    const storage = memoryStorage(this.values);
    storage.beforeWrite = (key, value) => {
      if (--life.writesLeft < 0) throw new Error('Killed');
      const growth = (value ?? '').length - (this.values.get(key) ?? '').length;
      if (growth > 0 && sizeOf(this.values) + growth > this.capacity) throw new Error('Disk full');
    };
    const files = {
      ...this.files,
      write: async (path, bytes) => {
        if (--life.writesLeft < 0) throw new Error('Killed');
        await this.files.write(path, bytes);
      },
    };
    const line = { ...this.server, fetch: (url, init) => this.send(life, url, init) };
    const options = { storage: this.tamper(storage), files, clockErrorMs: this.clockErrorMs };
    this.app = await openPhone(line, this.farm, this.member, options);
  }

  leaveFree(bytes) {
    this.capacity = sizeOf(this.values) + bytes;
  }

  async send(life, url, init) {
    if (life.writesLeft < 0) throw new Error('Killed');
    const fate = this.fates.shift();
    const deliver = () => this.server.fetch(url, { ...init, signal: undefined });
    if (fate === 'serverError') {
      return Response.json(new Refusal(500, 'serverError').body, { status: 500 });
    }
    if (fate === 'late') this.late.push(deliver);
    if (fate === 'late' || fate === 'lost') throw new TypeError('Network request failed');
    const response = await deliver();
    if (response.status >= 500) this.serverFailed = true;
    if (fate === 'replyLost') throw new TypeError('Network request failed');
    if (fate === 'saveMeanwhile') await this.saveMeanwhile(this);
    return response;
  }
}
