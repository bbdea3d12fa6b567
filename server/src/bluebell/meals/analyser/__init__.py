"""Recognition of the foods in a meal photo. See docs/meal-analyser.md."""
