"""Prints the OpenAPI document. Needs neither settings nor a database."""

import json

from stallbook.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
