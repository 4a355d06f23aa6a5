"""Sets text in a candidate font over the crop and measures what stays unexplained."""
