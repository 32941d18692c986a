import { Readable } from 'node:stream';
import { MarkupOverlay } from '@site-inspection/design/html/markup-overlay';
import { type MediaTable, mediaTableSchema } from '@site-inspection/domain/api/media';
import { indexById } from '@site-inspection/domain/collections';
import { formatIssueCsv } from '@site-inspection/domain/issue-csv';
import type { Markup } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import { h } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { MediaStore } from '../../ports/media-store';
import { getMediaKey } from '../media/media-keys';
import { formatHistoryCsv, formatMeasurementCsv, formatPhotoCsv, formatProjectCsv } from './csv-files';
import type { ExportContent } from './export-content';
import { assignFilePaths, type FilePaths } from './file-paths';
import { formatGeoJson } from './geojson';
import type { ArchiveEntry } from './write-archive';

/** XML 1.0 cannot represent most of these, even as character references. */
const XML_UNSAFE_PATTERN = /[\p{Cc}\uFFFE\uFFFF]/gu;

export function listArchiveEntries(mediaStore: MediaStore, content: ExportContent): ArchiveEntry[] {
  const paths = assignFilePaths(content);
  return [
    buildTextEntry('project.csv', () => formatProjectCsv(content)),
    buildTextEntry('issues.csv', () => formatIssueCsv(content.issues, content)),
    buildTextEntry('history.csv', () => formatHistoryCsv(content)),
    buildTextEntry('measurements.csv', () => formatMeasurementCsv(content)),
    buildTextEntry('photos.csv', () => formatPhotoCsv(content, paths)),
    buildTextEntry('locations.geojson', () => formatGeoJson(content, paths)),
    ...listOverlayEntries(content, paths),
    ...mediaTableSchema.options.flatMap((table) => listMediaEntries(mediaStore, content, paths, table)),
  ];
}

function buildTextEntry(path: string, formatText: () => string): ArchiveEntry {
  return { path, openStream: () => Readable.from(Buffer.from(formatText())) };
}

function listOverlayEntries({ photos, markups }: ExportContent, paths: FilePaths): ArchiveEntry[] {
  const photosById = indexById(photos);
  return markups.flatMap((markup) => {
    const photo = photosById.get(markup.photo_id);
    const photoPath = paths.get(markup.photo_id);
    if (!photo || !photoPath || markup.shapes.length === 0) return [];
    return buildTextEntry(photoPath.replace(/\.jpg$/, '.svg'), () => formatOverlay(markup, photo));
  });
}

function formatOverlay({ shapes }: Markup, photo: Photo): string {
  return renderToString(h(MarkupOverlay, { shapes, image: photo })).replace(XML_UNSAFE_PATTERN, ' ');
}

function listMediaEntries(
  mediaStore: MediaStore,
  content: ExportContent,
  paths: FilePaths,
  table: MediaTable,
): ArchiveEntry[] {
  return content[table].flatMap(({ id, project_id, sha256, byte_count: byteCount }) => {
    const path = paths.get(id);
    if (!path || sha256 === null || byteCount === null) return [];
    const key = getMediaKey(table, { id, project_id, workspace_id: content.project.workspace_id }, sha256, 'original');
    return { path, original: { sha256, byteCount }, openStream: () => openOriginal(mediaStore, key) };
  });
}

async function openOriginal(mediaStore: MediaStore, key: string): Promise<Readable> {
  const object = await mediaStore.getObject(key);
  if (!object) throw new Error(`media store has no key ${key}`);
  return object.stream;
}
