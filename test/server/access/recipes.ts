export default { actions: { saveRecipe: ['admin'], deleteRecipe: ['admin'] } };
