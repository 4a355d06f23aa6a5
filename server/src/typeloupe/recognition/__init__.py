"""Font recognition: a crop as an array in, ranked candidates out."""
