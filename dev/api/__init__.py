"""Development entry points of the server, with their stand-ins and demo content."""
