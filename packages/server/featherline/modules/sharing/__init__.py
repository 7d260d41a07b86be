"""The pages behind shared links. Each names its subject and opens it in the app."""
