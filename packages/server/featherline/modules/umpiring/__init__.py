"""Rally-by-rally scoring from the umpire pad."""
