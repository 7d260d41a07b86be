"""The lists of Discover: live matches, recent results and each user's feed."""
