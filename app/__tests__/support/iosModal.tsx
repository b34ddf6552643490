import { createContext, use, useLayoutEffect, useState } from 'react';
import { Platform, type ModalProps } from 'react-native';

// Follows RCTModalHostViewComponentView.mm and UIKit: a view controller presents one other at a
// time, a refused one is never tried again, and dismissing one that presents another dismisses
// only that other. Each such fault fails the test in which it happens.

type Controller = { presented?: Controller };

const CLOSING_MS = 350;

const root: Controller = {};
const Presenter = createContext(root);
const closing = new Set<ReturnType<typeof setTimeout>>();
const faults: string[] = [];

function present(presenter: Controller, controller: Controller, name: string) {
  if (presenter.presented) faults.push(`${name} is never shown`);
  else presenter.presented = controller;
  return presenter.presented === controller;
}

function dismiss(presenter: Controller, controller: Controller, name: string) {
  if (controller.presented) {
    faults.push(`${name} stays behind and swallows every touch`);
    return;
  }
  closing.add(setTimeout(() => delete presenter.presented, CLOSING_MS));
}

const Host = 'Modal' as unknown as React.ComponentType<ModalProps>;

function IosModal(props: ModalProps) {
  const presenter = use(Presenter);
  const [controller] = useState<Controller>({});
  const [isShown, setShown] = useState(false);
  const [name] = useState(props['aria-label'] ?? 'A modal');
  useLayoutEffect(() => {
    if (!present(presenter, controller, name)) return;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- as on a phone, it shows after it is mounted
    setShown(true);
    return () => dismiss(presenter, controller, name);
  }, [presenter, controller, name]);
  return (
    <Presenter value={controller}>{isShown && <Host {...props} />}</Presenter>
  );
}

export function Modal(props: ModalProps) {
  if (props.visible === false) return null;
  return Platform.OS === 'ios' ? <IosModal {...props} /> : <Host {...props} />;
}

export const ios = {
  /** Presents the photo picker, which is still up when it hands over its result. */
  presentPicker: () => present(root, {}, 'The picker'),
  takeFaults: () => faults.splice(0),
  reset() {
    closing.forEach(clearTimeout);
    closing.clear();
    delete root.presented;
    faults.length = 0;
  },
};
