export const records = {
  correction: {
    editTitle: 'Replace {{receiptNo}}?',
    editMessage:
      'The original stays on file as void. The corrected record gets a new number.',
    confirmEdit: 'Replace',
    edited: 'Corrected record saved',
    reviewTitle: 'Post this record?',
    reviewMessage: 'It is posted under its original author and time.',
    confirmReview: 'Post',
    accepted: 'Record posted',
  },
};
