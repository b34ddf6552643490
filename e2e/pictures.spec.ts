import sharp from 'sharp';
import { button, ideaPath } from './support/cycle.ts';
import { expect, ideaAt, mediaForm, test } from './support/index.ts';
import { plainPhoto } from './support/media.ts';

test('a comment’s photo opens screen-sized, and only then in full', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const comment = await ana.api.post(`/ideas/${idea.id}/comments`, {
    text: 'Here.',
  });
  const photo = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  const { url, smallUrl } = await ana.api.post(
    `/comments/${comment.id}/media`,
    mediaForm(photo, {}),
  );
  const page = await open(ana, `${ideaPath(idea)}?focus=comments`);
  const small = Promise.withResolvers<void>();
  await page.route(
    ({ href }) => href.endsWith(smallUrl),
    (route) => small.promise.then(() => route.continue()),
  );

  await button(page, /^Photo 1 of 1/).click();
  const viewer = page.getByRole('dialog');
  const image = (path: string) => viewer.locator(`img[src$="${path}"]`);
  await expect(viewer).toContainText('Ana Ruiz');
  await expect(image(smallUrl)).toBeAttached();
  await expect(image(url)).toHaveCount(0);
  small.resolve();
  await expect(image(url)).toHaveJSProperty('complete', true);
});

test('a verifier sees a lone picture first', async ({ org, open }) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('verify', { author: ana });
  await ana.api.post(
    `/ideas/${idea.id}/media`,
    mediaForm((await plainPhoto()).buffer, { step: 'experiment' }),
  );
  const page = await open(await org.add('Ben Okafor'), ideaPath(idea));
  await expect(page.getByTestId('pair-after')).toBeInViewport();
});
