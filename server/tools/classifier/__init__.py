"""Training and evaluation of the meal analyser's heads. See docs/meal-analyser.md."""
