"""The three networks, in torch."""
