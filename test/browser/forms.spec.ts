import {expect, test} from './support/fixtures';
import {openKit} from './support/kit';

test('a rejected submit scrolls an invalid picker into view', async ({
  phone,
}) => {
  const {errorOf, fill, press, text} = await openKit(phone, 'Trips');
  await phone.page.setViewportSize({width: 360, height: 560});
  await press('Add a trip');
  await fill({Destination: 'Palau'});
  await text('Torch').scrollIntoViewIfNeeded();
  await expect(text('First day')).not.toBeInViewport();

  await press('Save');

  await expect(errorOf('First day')).toBeInViewport({ratio: 1});
});
