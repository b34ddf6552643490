import {
  createLocalPushChannel,
  type PushChannel,
} from '../../helpers/device/push';

const { deliver, onMessage } = createLocalPushChannel();

/** The notices of our own server's event stream. They arrive while the app is open. */
export const streamPushChannel: PushChannel = {
  register: async () => 'stream',
  onMessage,
};

export const pushFromStream = deliver;
