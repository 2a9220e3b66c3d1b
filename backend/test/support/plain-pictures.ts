import sharp from 'sharp';
import { DemoPictures } from '../../src/demo/pictures/demo-pictures';
import { PicturesService } from '../../src/media/pictures.service';
import { UsersService } from '../../src/users/users.service';
import type { TestApp } from './test-app';

/** Has the demo upload a small blank for each drawing, since rendering them is most of seeding. The browser's journeys use the real ones. */
export async function usePlainPictures(app: TestApp) {
  const blank = await sharp({
    create: { width: 60, height: 40, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  const upload = async () => {
    const editor = await app
      .get(UsersService)
      .findOrCreateByEmail('editor@example.com');
    return (await app.get(PicturesService).store(blank, editor.id)).id;
  };
  const ids = new Map<string, Promise<string>>();
  app.get(DemoPictures).idOf = (name) =>
    ids.get(name) ?? ids.set(name, upload()).get(name)!;
}
