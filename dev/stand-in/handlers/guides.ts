import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ChecklistProgress, ChecklistProgressPatch } from '@/api/generated';

import { repositoryDirectory } from '../../server/paths';
import type { AccountRequest, Handlers } from '../operation';
import {
  buildListHandler,
  changePost,
  createPost,
  deletePost,
  getPost,
  insertPost,
  updatePost,
} from '../posts';
import { addRelation, listTargetIds, removeRelation } from '../store';

const starterDirectory = path.join(repositoryDirectory, 'apps/server/internal/guide/starter');

/** Adds the draft guides that the Go server adds to an empty database. */
export function insertStarterGuides(): void {
  for (const fileName of readdirSync(starterDirectory).filter((name) => name.endsWith('.json'))) {
    const guide = JSON.parse(readFileSync(path.join(starterDirectory, fileName), 'utf8'));
    insertPost('guide', { ...guide, status: 'draft' });
  }
}

function markGuideReviewed({ id }: AccountRequest): void {
  changePost(id, { lastReviewedAt: new Date().toISOString() });
}

function getChecklistProgress({ viewer }: AccountRequest): ChecklistProgress {
  return { completedStepIds: listTargetIds('completedStep', viewer) };
}

export const guideHandlers: Handlers = {
  listGuides: buildListHandler('guide'),
  createGuide: (request) => createPost('guide', request),
  getGuide: getPost,
  updateGuide(request) {
    markGuideReviewed(request);
    return updatePost(request);
  },
  deleteGuide: deletePost,
  markGuideReviewed,
  getChecklistProgress,
  updateChecklistProgress(request: AccountRequest<ChecklistProgressPatch>) {
    const { body, viewer } = request;
    body.completedStepIds?.forEach((id) => addRelation('completedStep', viewer, id));
    body.reopenedStepIds?.forEach((id) => removeRelation('completedStep', viewer, id));
    return getChecklistProgress(request);
  },
};
