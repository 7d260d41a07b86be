"""Feature modules. `create_app` imports each of their files and registers every `blueprint`."""
