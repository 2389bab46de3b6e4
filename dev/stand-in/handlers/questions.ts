import type { AcceptedAnswerInput } from '@/api/generated';

import type { AccountRequest, Handlers } from '../operation';
import {
  buildListHandler,
  changePost,
  createPost,
  deletePost,
  getPost,
  updatePost,
} from '../posts';
import { publishChange } from '../sockets';
import { addRelation, removeRelation, store } from '../store';
import { buildView } from '../views';
import { notifyAuthor } from './notifications';

export const questionHandlers: Handlers = {
  listQuestions: buildListHandler('question'),
  createQuestion: (request) => createPost('question', request),
  getQuestion: getPost,
  updateQuestion: updatePost,
  deleteQuestion: deletePost,
  acceptAnswer({ id, body: { answerId } }: AccountRequest<AcceptedAnswerInput>) {
    notifyAuthor(store.posts.getById(answerId), 'answer_accepted');
    return buildView(changePost(id, { acceptedAnswerId: answerId }));
  },
  clearAcceptedAnswer: ({ id }) => changePost(id, { acceptedAnswerId: null }),

  listAnswers: buildListHandler('answer'),
  createAnswer(request) {
    const answer = createPost('answer', request);
    notifyAuthor(store.posts.getById(request.id), 'answer_created', answer.id);
    return answer;
  },
  getAnswer: getPost,
  updateAnswer: updatePost,
  deleteAnswer: deletePost,
  addUpvote(request) {
    addRelation('upvote', request.viewer, request.id);
    publishChange(store.posts.getById(request.id));
    return getPost(request);
  },
  removeUpvote({ viewer, id }) {
    removeRelation('upvote', viewer, id);
    publishChange(store.posts.getById(id));
  },
  getAnswerCounts({ viewer }) {
    const answers = store.posts.findAll({ type: 'answer', authorId: viewer.id });
    const accepted = answers.filter(({ id }) => store.posts.findOne({ acceptedAnswerId: id }));
    return { answerCount: answers.length, acceptedCount: accepted.length };
  },
};
