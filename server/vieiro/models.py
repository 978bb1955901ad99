"""Model registry: importing this module puts every table on Base.metadata."""

from vieiro.database import Base

__all__ = ["Base"]
