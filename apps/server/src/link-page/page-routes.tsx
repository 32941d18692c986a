/** @jsxImportSource preact */
import { z } from 'zod';
import { definePageRoute, LINK_ROOT_PATH, tokenParamsSchema } from './link-route';
import { issueQuerySchema, pageQuerySchema, photoQuerySchema } from './list-query';
import { GalleryPage } from './views/gallery-page';
import { IssueListPage } from './views/issue-list-page';
import { IssuePage } from './views/issue-page';
import { MeasurementListPage } from './views/measurement-list-page';
import { PhotoPage } from './views/photo-page';

export const PAGE_ROUTES = [
  definePageRoute({
    path: LINK_ROOT_PATH,
    summary: "Show a link's report, its issues, or its gallery if it has only photos",
    params: tokenParamsSchema,
    renderPage(_input, { snapshot }) {
      const hasOnlyPhotos = snapshot.issues.length === 0 && snapshot.photos.length > 0;
      return hasOnlyPhotos ? <GalleryPage query={{}} /> : <IssueListPage query={{}} />;
    },
  }),
  definePageRoute({
    path: '/l/:token/issues',
    summary: "Show a link's issue list",
    params: tokenParamsSchema,
    query: issueQuerySchema,
    renderPage: ({ query }) => <IssueListPage query={query} />,
  }),
  definePageRoute({
    path: '/l/:token/issues/:number',
    summary: 'Show one issue',
    params: tokenParamsSchema.extend({ number: z.string() }),
    query: pageQuerySchema,
    renderPage({ params, query }, { snapshot }) {
      const issue = snapshot.issues.find(({ number }) => String(number) === params.number);
      return issue ? <IssuePage issue={issue} pageNumber={query.page} /> : null;
    },
  }),
  definePageRoute({
    path: '/l/:token/photos',
    summary: "Show a link's gallery",
    params: tokenParamsSchema,
    query: photoQuerySchema,
    renderPage: ({ query }) => <GalleryPage query={query} />,
  }),
  definePageRoute({
    path: '/l/:token/photos/:id',
    summary: 'Show one photo with its markup',
    params: tokenParamsSchema.extend({ id: z.string() }),
    renderPage({ params }, { snapshot }) {
      const photo = snapshot.photosById.get(params.id);
      return photo ? <PhotoPage photo={photo} /> : null;
    },
  }),
  definePageRoute({
    path: '/l/:token/measurements',
    summary: "Show a link's measurements",
    params: tokenParamsSchema,
    query: pageQuerySchema,
    renderPage: ({ query }, { snapshot }) =>
      snapshot.measurements.length > 0 ? <MeasurementListPage pageNumber={query.page} /> : null,
  }),
];
