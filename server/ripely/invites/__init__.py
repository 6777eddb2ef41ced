"""Invite codes and invite mail, for lists and families alike."""
