import type { Credentials } from "@jotwren/domain/signIn";
import type { KeyValueStorage } from "@jotwren/sync/ports";
import type { FakeDevice } from "@jotwren/sync/test/fakeDevice";
import { createPhone } from "@jotwren/sync/test/phone";

export type KillablePhone = ReturnType<typeof createKillablePhone>;

/** A phone whose app can be made to die between two storage writes. */
export function createKillablePhone(
  device: FakeDevice,
  credentials: Credentials,
) {
  const disk = device.ports.storage;
  let writesLeft = Infinity;

  async function unlessKilled(write: () => Promise<void>) {
    writesLeft -= 1;
    if (writesLeft >= 0) return write();
    phone.client().stop();
    throw new Error("The app was killed.");
  }

  const storage: KeyValueStorage = {
    ...disk,
    write: (key, value) => unlessKilled(() => disk.write(key, value)),
    async remove(keys) {
      for (const key of keys) await unlessKilled(() => disk.remove([key]));
    },
  };
  const phone = createPhone({ ...device, ports: { ...device.ports, storage } });

  return {
    ...phone,

    killAfter(writes: number) {
      writesLeft = writes;
    },

    async relaunchIfKilled() {
      const wasKilled = writesLeft < 0;
      writesLeft = Infinity;
      if (wasKilled) await phone.restart();
    },

    async signInIfAsked() {
      if (phone.account().status === "signedIn") return;
      phone.goOnline();
      await phone.client().signIn(credentials);
    },

    openEveryStudent: () =>
      Promise.all(
        phone.state().files.map(({ student }) => phone.openStudent(student)),
      ),
  };
}
