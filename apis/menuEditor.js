export const menuEditorApi = ({ call }) => ({
  planDish: (bowl) => call('planDish', bowl),
  copyWeek: (weeks) => call('copyWeek', weeks),
  saveDish: (dish) => call('saveDish', dish),
  deleteDish: (choice) => call('deleteDish', choice),
  uploadPhoto: (photo) => call('uploadPhoto', photo),
  saveFruitFact: (fact) => call('saveFruitFact', fact),
  deleteFruitFact: ({ factId }) => call('deleteFruitFact', { factId }),
});
