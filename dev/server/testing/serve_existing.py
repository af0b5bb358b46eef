"""Serves the API as serve.py does, but neither creates nor deletes its database and media."""

from dev.server.testing.serve import serve_api

if __name__ == "__main__":
    serve_api()
